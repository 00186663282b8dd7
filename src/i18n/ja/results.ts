export const results = {
  runAgain: 'もう一度',
  abandoned: '中断',
  stillSpeaking: 'まだ発表中ですか？',
  legend: '予定（グレー）と実績',
  actualOfPlanned: '{{actual}} / {{planned}}',
  notReached: '未到達',
  skipped: 'スキップ',
  openTalk: 'トークを開く',
  saveAsTalk: 'トークとして保存',
  discard: {
    label: '結果を破棄',
    title: 'この結果を破棄しますか？',
    message: '履歴と統計から削除されます。',
    confirm: '破棄',
  },
  missing: {
    title: 'この結果はありません',
    message: '破棄されたか、バックアップで置き換えられました。',
  },
};
