export const preflight = {
  skip: 'チェックを省略',
  continue: '続ける',
  muted: '消音中のため、合図の音は鳴りません。',
  openSettings: '端末の設定を開く',
  useFinishTime: '終了時刻を決める',
  fit: {
    label: 'Smart Fitで残り時間に合わせる',
    description: '今回だけ適用します。',
    tooShort: 'このトークには最低{{duration}}必要です。各セクションを最短にします。',
    noFlexibleSections: 'すべてのセクションが固定または保護されているため、計画は変わりません。',
  },
  startSection: '開始位置',
  singleSection: 'このセクションのみ',
  partialNote: 'このリハーサルは各セクションの統計にのみ反映され、トーク全体には含まれません。',
  signals: {
    title: '合図',
    vibration: '振動',
    sound: {
      live: '本番で音を鳴らす',
      practice: 'リハーサルで音を鳴らす',
    },
  },
  checks: {
    title: '合図のチェック',
    untested: 'テスト',
    passed: 'OK',
    failed: '失敗',
    visual: {
      label: '画面の色',
      question: '話す位置から色が見えましたか？',
      advice: '画面を明るくするか、端末を近づけてください。',
    },
    haptic: {
      label: '振動',
      question: '2回の振動を感じましたか？',
      advice: '端末の設定で、振動がオン、省電力モードがオフか確認してください。',
    },
    audio: {
      label: '音',
      question: '音は聞こえましたか？',
      advice: '消音を解除して音量を上げてください。',
    },
  },
};
