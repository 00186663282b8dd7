export const coach = {
  title: 'コーチ',
  overTarget: {
    finding: '目標の{{target}}を{{difference}}超過しました。',
    advice: '早口にせず、省く内容を1つ決めましょう。',
  },
  slightlyOverTarget: {
    finding: '目標の{{target}}をわずかに{{difference}}超過しました。',
    advice: '締めの言葉に一文早く入りましょう。',
  },
  onTarget: {
    finding: '{{duration}}で終了し、目標の{{target}}に収まりました。',
    advice: 'この長さを保ちましょう。',
  },
  underTarget: {
    finding: '目標の{{target}}のうち{{difference}}が余りました。',
    advice: 'これで全体なら、例をもう1つ加える余裕があります。',
  },
  endedEarly: {
    finding:
      '{{sectionCount}}セクション中{{reachedCount}}番目で終了したため、全体の長さを表していない可能性があります。',
    advice: '次回は最後まで、セクションごとに切り替えを記録しましょう。',
  },
  sectionOver: {
    finding: '「{{name}}」は{{planned}}のところ{{actual}}かかりました。',
    advice: '時間を縮めるなら、まずここから見直しましょう。',
  },
  sectionUnder: {
    finding: '「{{name}}」は{{planned}}のところ{{actual}}で終わりました。',
    advice: '言い忘れがないか確認しましょう。',
  },
  runsLong: {
    finding:
      '「{{name}}」は直近{{runCount}}回中{{matchCount}}回、およそ{{difference}}長引きました。',
    advice: 'このセクションの予定時間を増やしましょう。',
  },
  runsShort: {
    finding:
      '「{{name}}」は直近{{runCount}}回中{{matchCount}}回、およそ{{difference}}早く終わりました。',
    advice: 'その時間を必要なセクションに回しましょう。',
  },
  varies: {
    finding: '「{{name}}」は直近{{runCount}}回で{{min}}〜{{max}}とばらつきがあります。',
    advice: '長さが安定するまで、このセクションだけリハーサルしましょう。',
  },
  rushedEnding: {
    finding:
      '直近の通し{{runCount}}回中{{matchCount}}回、「{{name}}」に遅れて入り、{{planned}}のところをおよそ{{median}}で急ぎました。',
    advice: '締めの時間を確保できるよう、前のセクションを短くしましょう。',
  },
  finishesEarly: {
    finding:
      '直近の通し{{runCount}}回中{{matchCount}}回、目標の{{target}}に対しておよそ{{median}}と、かなり早く終わりました。',
    advice: '事例や質疑応答などのセクションを加えましょう。',
  },
  converging: {
    finding:
      '直近{{runCount}}回の通しリハーサルで、{{from}}から{{to}}へと着実に目標に近づいています。',
    advice: 'この調子で続けましょう。',
  },
  diverging: {
    finding: '直近{{runCount}}回の通しリハーサルで、{{from}}から{{to}}へと目標から離れています。',
    advice: 'その最初の回の内容に戻してみましょう。',
  },
  speakerShare: {
    finding: '{{speaker}}の発表は全体の{{actualPct}}%でした（予定は{{plannedPct}}%）。',
    advice: '次回までに交代のタイミングを決めておきましょう。',
  },
  finish: {
    label: '所要時間の見込み',
    range: '{{min}}〜{{max}}',
    exact: '約{{min}}',
    description: '直近{{runCount}}回の通しに基づきます。',
  },
  rehearsal: {
    open: 'リハーサルの時間を使う',
    explanation: '各セクションの予定を、最近の計測でかかった時間の中央値にします。',
    fit: '目標の{{target}}に合わせる',
    total: '新しい計画 {{duration}}',
    apply: 'トークに適用',
    tooShort: '最低{{duration}}必要なため、目標に合わせられません。',
    noFlexibleSections:
      'すべてのセクションが固定または保護されているため、目標に合わせられません。',
    exceptions: {
      unmeasured: '「{{name}}」にはまだ実測の時間がありません。',
      fixed: '「{{name}}」は固定のため、時間は変わりません。',
      minimum: '「{{name}}」は設定した最短時間より短かったため、最短時間を優先します。',
    },
    empty: {
      title: 'まだ実測の時間がありません',
      message: 'このトークをリハーサルし、セクションを自分で切り替えてください。',
    },
    readOnly: 'アーカイブ済み、または上限を超えているため、計画を変更できません。',
  },
};
