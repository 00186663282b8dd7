export const outline = {
  source: {
    label: '構成を貼り付け',
    example: '# トークのタイトル（10分）\n## はじめに（1分）\n## デモ（6分30秒）\n## 質疑応答',
    hint: '見出し、番号付きの行、または（3分）のように時間を書いた行がセクションになります。',
    chooseFile: 'ファイルを選択',
    fileHint: 'テキストまたはMarkdown、{{limit}} KBまで',
    showPreview: 'プレビュー',
  },
  failures: {
    empty: '構成を貼り付けるか、ファイルを選択してください。',
    noHeadings:
      '見出しが見つかりません。「# はじめに（2分）」のように、各セクションの行を # または番号で始めてください。',
    tooLarge: '{{limit}} KBを超えています。見出しとメモだけを残して、もう一度お試しください。',
    notText:
      'このファイルはテキストとして読み込めません。UTF-8のテキストかMarkdownで保存するか、内容を貼り付けてください。',
    unreadable:
      'ファイルを開けませんでした。この端末にダウンロードしてからもう一度試すか、内容を貼り付けてください。',
  },
  discard: {
    title: 'この構成を破棄しますか？',
    message: '入力したテキストはまだ読み込まれていません。',
    confirm: '破棄',
  },
  preview: {
    title: 'タイトル',
    target: '目標時間',
    targetHint: '空欄にするとセクションの合計になります。',
    summary_other: '{{count}}セクション、合計 {{total}}',
    untimed: '時間の指定なし',
    excludeUntimed: '時間のない{{untimedCount}}件をオフ',
    includeAll: 'すべてオン',
    excludeAll: 'すべてオフ',
    noSections: '見出しを1つ以上オンにしてください。',
    tooManySections: 'セクションは{{limit}}個までです。あと{{excessCount}}個オフにしてください。',
    createTalk: 'トークを作成',
  },
};
