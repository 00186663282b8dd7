export const editor = {
  errors: {
    required: '入力してください。',
    tooLong: '{{limit}}文字以内で入力してください。',
    durationFormat: '5、4:30、90秒のように入力してください。',
    durationRange: '{{min}}から{{max}}までの時間を入力してください。',
    integerRange: '{{min}}から{{max}}までの整数を入力してください。',
    minimumAbovePlanned: '最短時間は予定時間より長くできません。',
    plannedBelowMinimum: '予定時間は最短時間より短くできません。',
    slideOrder: '最初のスライドを最後のスライドより後にはできません。',
    duplicateSpeaker: '同じ名前の発表者がいます。',
  },
};
