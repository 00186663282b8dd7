export const data = {
  backup: {
    title: 'バックアップ',
    note: 'トークはiCloudやGoogleのバックアップに含まれません。機種変更のときは、バックアップを保存して新しい端末で復元してください。',
    create: 'バックアップを保存',
    description: 'トークと結果を1つのファイルに',
    fileName: 'Speaker Timer バックアップ {{date}}',
    full: {
      title: '一部の結果が入りきりません',
      message_other:
        'バックアップは{{megabytes}} MBまでです。トークはすべて含まれますが、古い結果{{count}}件は含まれません。',
      confirm: 'このまま保存',
    },
  },
  restore: {
    action: 'バックアップから復元',
    description: 'すべてのトークと結果を置き換えます',
    title: 'トークと結果を置き換えますか？',
    message:
      '現在この端末：{{currentContent}}\n{{date}}のバックアップ：{{backupContent}}\n\nすべてバックアップの内容に置き換わります。設定とProはそのままです。この操作は元に戻せません。',
    confirm: '置き換える',
    done: 'バックアップから復元しました',
  },
  content: {
    summary: '{{talks}}、{{results}}',
    talks_other: 'トーク{{count}}件',
    results_other: '結果{{count}}件',
  },
  deleteAll: {
    action: 'すべてのデータを削除',
    title: 'すべてのデータを削除しますか？',
    message:
      'すべてのトーク、結果、設定を削除し、計測中のタイマーを止めます。ウォッチのデータは次の接続時に削除されます。\n\nProの購入と、ほかの場所に保存したファイルは残ります。この操作は元に戻せません。',
    confirm: 'すべて削除',
    done: 'すべてのデータを削除しました',
  },
  progress: {
    createBackup: 'バックアップを作成中',
    readBackup: 'ファイルを確認中',
    restoreBackup: '復元中',
    deleteAllData: '削除中',
  },
  sectionLimit: {
    title: 'このトークにはProが必要です',
    message:
      '「{{title}}」には{{sectionCount}}個のセクションがあります。Proなしでは{{limit}}個までのため、トークを作成しませんでした。',
    confirm: 'Proを見る',
  },
  failures: {
    createBackup: 'バックアップを保存できませんでした',
    restoreBackup: '復元できませんでした。データは変更されていません。',
    deleteAllData: '削除を完了できませんでした',
    share: '共有できませんでした',
    importTalk: 'トークを読み込めませんでした',
  },
  causes: {
    unknown: '空き容量を確認して、もう一度お試しください。',
    unfinishedRun: '計測中または一時停止中のタイマーを先に終了してください。',
    unreadable:
      'ファイルを読み取れませんでした。クラウドにある場合は、先にダウンロードしてください。',
    notText:
      'UTF-8のテキストファイルではありません。アプリが保存した.jsonファイルを、圧縮されている場合は展開してから選んでください。',
    truncated: 'ファイルが途中で切れています。もう一度コピーまたはダウンロードしてください。',
    invalidJson:
      'ファイルが壊れています。正しいJSONではありません。編集していないファイルを使ってください。',
    unknownFormat: 'このファイルはSpeaker Timerのバックアップでもトークでもありません。',
    newerVersion:
      '新しいバージョンのSpeaker Timerのファイルです。アプリを更新して、もう一度お試しください。',
    duplicateId: 'ファイルが壊れています。同じIDの項目が2つあります（{{location}}）。',
    brokenReference: 'ファイルが壊れています。存在しない項目を参照しています（{{location}}）。',
    invalidValue: 'ファイルが壊れています。値がないか、正しくありません（{{location}}）。',
    tooLarge: {
      backup: 'このファイルは、バックアップの上限の{{megabytes}} MBを超えています。',
      talk: 'このファイルは、共有トークの上限の{{megabytes}} MBを超えています。バックアップの場合は、設定から復元してください。',
    },
    otherFileKind: {
      backup:
        'このファイルはバックアップではなく、共有されたトークです。トーク一覧の「$t(home.importTalk)」から追加してください。',
      talk: 'このファイルは共有されたトークではなく、バックアップです。設定から復元できます。',
    },
  },
};
