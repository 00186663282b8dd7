export const settings = {
  language: {
    title: '言語',
    device: '端末と同じ',
  },
  appearance: {
    title: '外観',
    system: 'システム',
    light: 'ライト',
    dark: 'ダーク',
  },
  timerDisplay: 'タイマーの表示',
  counters: {
    title: 'ベータ版カウンター',
    description: '一部の操作の回数だけを数えます。内容は含まず、共有しない限り送信されません。',
    share: 'カウンターを共有',
    names: {
      runs_started: '開始した本番',
      rehearsals_started: '開始したリハーサル',
      talks_created: '作成したトーク',
      recovery_plans_accepted: '適用した挽回プラン',
    },
  },
  privacy: {
    title: 'プライバシー',
    statement:
      'アカウント、広告、トラッキングはありません。ウォッチと同期するかファイルを共有しない限り、トークはこの端末の外に出ません。通信するのは、Proの価格表示、購入、購入の復元のときだけです。',
  },
};
