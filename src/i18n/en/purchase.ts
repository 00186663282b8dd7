export const purchase = {
  buy: 'Buy Pro',
  restore: 'Restore purchase',
  oneTime: 'One-time purchase, no subscription',
  oneTimePrice: '{{price}} once, no subscription',
  contactingStore: 'Contacting the store',
  tierLabel: 'Your version',
  tiers: {
    free: 'Free',
    pro: 'Pro',
  },
  showBenefits: 'What Pro adds',
  headline: 'Finish every talk on time',
  reasons: {
    talkLimit: 'The free version holds {{maxTalkCount}} talks. Archive or delete one, or get Pro.',
    sectionLimit: 'In the free version, a talk has up to {{maxSectionCount}} sections.',
    historyLimit:
      'The free version shows your {{maxVisibleResultCount}} newest results. Older ones are kept, and Pro shows them all.',
    sectionDetails: 'Speakers, slide ranges and cue cards are part of Pro.',
    customZones: 'Custom zones are part of Pro.',
    smartFit: 'Smart Fit is part of Pro.',
    recovery: 'Recovery plans are part of Pro.',
    adjustTarget: 'Changing the time during a talk is part of Pro.',
    outlineImport: 'Outline import is part of Pro.',
    fullCoach: 'The full timing coach is part of Pro.',
    statistics: 'Statistics are part of Pro.',
    reports: 'CSV and PDF reports are part of Pro.',
    advancedWatchControls: 'Advanced watch controls are part of Pro.',
  },
  benefits: {
    talks: {
      title: 'More talks',
      description:
        '{{maxTalkCount}} talks of up to {{maxSectionCount}} sections, and outline import',
    },
    timing: {
      title: 'Smart Fit and recovery plans',
      description: 'Fit a talk to a new slot, and see what to cut when you run late',
    },
    team: {
      title: 'Speakers, slides and cue cards',
      description: 'Know who is next, on which slide and what to say',
    },
    review: {
      title: 'Full coach and history',
      description: 'Every result, statistics, and CSV and PDF reports',
    },
    signals: {
      title: 'Custom zones and watch controls',
      description: 'Your own colours and vibrations, with +1 min and Skip on your wrist',
    },
  },
  unlocked: {
    title: 'Pro is unlocked',
    message: 'Thank you. Every Pro feature now works, even offline.',
  },
  code: {
    label: 'Restore code',
    note: 'Keep this code somewhere safe. You need it to get Pro on a new phone or after reinstalling.',
    hint: 'It’s in Settings on the phone where you bought Pro.',
    submit: 'Restore',
    copy: 'Copy code',
    copied: 'Copied',
    copyFailed: 'Couldn’t copy the code. Write it down instead.',
  },
  outcomes: {
    purchased: 'Your Pro purchase is confirmed.',
    unpaid: 'The purchase for this code hasn’t been paid.',
    processing:
      'Your payment is being processed. Pro unlocks once it clears, so there’s no need to pay again.',
    refused: 'The payment was declined. You haven’t been charged.',
    expired: 'The payment page expired. You haven’t been charged.',
    revoked: 'This purchase was refunded, so it no longer unlocks Pro.',
    unknownToken: 'No purchase matches this code. Check that it’s complete.',
    storeUnavailable: 'Store unavailable, try later',
    storageFailed:
      'Couldn’t read or save the purchase on this phone. Check your free storage and try again. You won’t be charged twice.',
    noToken: 'Enter your restore code.',
  },
} as const;
