export const home = {
  quota: 'トーク {{talkCount}}/{{limit}}件',
  newTalk: '新しいトーク',
  fromFormat: 'フォーマット',
  untitledTalk: '無題のトーク',
  notRehearsed: 'リハーサル前',
  empty: {
    title: 'トークはまだありません',
    message: 'クイックスタートですぐに計るか、フォーマットからトークを作りましょう。',
  },
  emptyArchive: {
    title: 'アーカイブは空です',
    message: 'トークのメニューからアーカイブすると、上限に数えずに保管できます。',
  },
  currentRun: {
    running: '計測中 · タイマーに戻る',
    paused: '一時停止中 · タイマーに戻る',
  },
  talkLimit: {
    title: 'トーク数の上限です',
    message: 'トークは{{limit}}件までです。どれかをアーカイブまたは削除してください。',
  },
  talkMenu: {
    label: '{{title}}のその他の操作',
    duplicate: '複製',
    share: '共有',
    archive: 'アーカイブする',
    unarchive: 'アーカイブから戻す',
    copyTitle: '{{title}}（コピー）',
  },
  importTalk: '共有されたトークを読み込む',
  deleteTalk: {
    title: '「{{title}}」を削除しますか？',
    message: '結果は履歴に残ります。この操作は元に戻せません。',
  },
};
