export const watch = {
  title: 'ウォッチ',
  titleWithState: 'ウォッチ：{{state}}',
  noWatch: 'ウォッチが見つかりません',
  noWatchHint:
    'このスマートフォンにウォッチをペアリングし、Speaker Timerをインストールしてください。',
  selectedWatch: '選択中のウォッチ',
  selectionNote:
    '選択したウォッチにトークがコピーされ、スマートフォンなしでも使えます。オフにするとウォッチから削除されます。',
  state: {
    connected: '接続済み',
    syncing: 'トークを送信中…',
    unreachable: '未接続',
    appMissing: 'アプリ未インストール',
    phoneOutdated: 'アップデートが必要',
    watchOutdated: 'アップデートが必要',
  },
  hint: {
    connected: '接続が切れてもウォッチは動き続けます。',
    syncing: 'ウォッチをスマートフォンの近くに置いてください。',
    unreachable: 'ウォッチを近づけて、Speaker Timerを開いてください。',
    appMissing: 'ウォッチにSpeaker Timerをインストールしてください。',
    phoneOutdated: 'このスマートフォンのSpeaker Timerをアップデートしてください。',
    watchOutdated: 'ウォッチのSpeaker Timerをアップデートしてください。',
  },
  testVibration: 'ウォッチの振動をテスト',
  testVibrationSent:
    '2回振動します。振動しない場合は、ウォッチでSpeaker Timerを開き、振動の設定を確認してください。',
  vibrations: 'ウォッチの振動',
  vibrationsNote: '警告の振動はトークごとに設定します。',
  signal: {
    sectionEnd: 'セクションの終了',
    handoff: '発表者の交代',
    timeUp: '時間切れ',
  },
  pattern: {
    standard: '標準',
    short: '短い',
    double: '2回',
    long: '長い',
  },
};
