export const history = {
  talkFilter: 'トーク',
  allTalks: 'すべてのトーク',
  modeFilter: '計測の種類',
  allModes: 'すべて',
  runCount_other: '{{count}}回',
  hidden: {
    label_other: 'Proならあと{{count}}件の結果を表示',
    description: '以前の結果もこの端末に保存されています。',
  },
  empty: {
    title: 'まだ結果がありません',
    message: '本番やリハーサルを計測すると、ここに結果が表示されます。',
  },
  noMatch: {
    title: '該当する結果がありません',
    message: '別のトークか種類を選んでください。',
  },
  noStatistics: {
    title: 'まだ統計がありません',
    message: '最後まで計測するか、絞り込みを変更してください。',
  },
  onTime: {
    label: '時間内の割合',
    none: '本番の記録なし',
    detail_other: '本番{{count}}回中{{onTimeRunCount}}回',
  },
  average: {
    label: '目標との差',
    detail_other: '{{count}}回の平均',
  },
  totalsNote: '部分リハーサル、中断した計測、目標の半分より前に終了した計測は含みません。',
  sectionAverages: '予定との差の平均',
  trend: {
    title: '推移',
    legend: '棒1本が1回分で、古い順です。線より上は目標の超過を表します。',
    summary:
      '直近{{runCount}}回のうち{{overCount}}回が目標を超過しました。最初は{{first}}、最新は{{last}}で、範囲は{{min}}〜{{max}}です。',
  },
};
