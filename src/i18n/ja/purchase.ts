export const purchase = {
  buy: 'Proを購入',
  restore: '購入を復元',
  oneTime: '買い切り・月額料金なし',
  oneTimePrice: '{{price}}の買い切り・月額料金なし',
  contactingStore: 'ストアに接続中',
  tierLabel: 'ご利用中のプラン',
  tiers: {
    free: '無料版',
    pro: 'Pro',
  },
  showBenefits: 'Proでできること',
  headline: 'どのトークも時間どおりに',
  reasons: {
    talkLimit:
      '無料版のトークは{{maxTalkCount}}件までです。アーカイブか削除をするか、Proをご利用ください。',
    sectionLimit: '無料版では、1つのトークは{{maxSectionCount}}セクションまでです。',
    historyLimit:
      '無料版では最新{{maxVisibleResultCount}}件の結果を表示します。古い結果も保存されていて、Proならすべて見られます。',
    sectionDetails: '発表者、スライド範囲、キューカードはProの機能です。',
    customZones: 'ゾーンのカスタマイズはProの機能です。',
    smartFit: 'Smart FitはProの機能です。',
    recovery: '挽回プランはProの機能です。',
    adjustTarget: 'トーク中の時間変更はProの機能です。',
    outlineImport: '構成の読み込みはProの機能です。',
    fullCoach: '詳しいコーチングはProの機能です。',
    statistics: '統計はProの機能です。',
    reports: 'CSV・PDFレポートはProの機能です。',
    advancedWatchControls: 'ウォッチの高度な操作はProの機能です。',
  },
  benefits: {
    talks: {
      title: 'トークをもっと作成',
      description:
        'トーク{{maxTalkCount}}件、各{{maxSectionCount}}セクションまで。構成の読み込みにも対応',
    },
    timing: {
      title: 'Smart Fitと挽回プラン',
      description: '持ち時間に合わせて再配分し、遅れたら削る箇所を提案',
    },
    team: {
      title: '発表者・スライド・キューカード',
      description: '次は誰が、どのスライドで、何を話すかがわかる',
    },
    review: {
      title: '詳しいコーチングと全履歴',
      description: 'すべての結果、統計、CSV・PDFレポート',
    },
    signals: {
      title: 'カスタムゾーンとウォッチ操作',
      description: '色と振動を自由に設定。手元で+1分やスキップも',
    },
  },
  unlocked: {
    title: 'Proが有効になりました',
    message: 'ありがとうございます。Proの全機能をオフラインでも使えます。',
  },
  code: {
    label: '復元コード',
    note: 'このコードは大切に保管してください。機種変更や再インストール後にProを復元する際に必要です。',
    hint: 'Proを購入した端末で、このアプリの「設定」に表示されます。',
    submit: '復元',
    copy: 'コードをコピー',
    copied: 'コピーしました',
    copyFailed: 'コードをコピーできませんでした。書き留めてください。',
  },
  outcomes: {
    purchased: 'Proの購入を確認しました。',
    unpaid: 'このコードの購入は支払いが済んでいません。',
    processing: 'お支払いを処理中です。完了するとProが有効になります。再度のお支払いは不要です。',
    refused: 'お支払いが承認されませんでした。請求は発生していません。',
    expired: '支払いページの有効期限が切れました。請求は発生していません。',
    revoked: 'この購入は返金済みのため、Proは利用できません。',
    unknownToken: 'このコードに一致する購入がありません。入力内容を確認してください。',
    storeUnavailable: 'ストアに接続できません。後でお試しください',
    storageFailed:
      'この端末で購入情報を読み書きできませんでした。空き容量を確認して再度お試しください。二重に請求されることはありません。',
    noToken: '復元コードを入力してください。',
  },
};
