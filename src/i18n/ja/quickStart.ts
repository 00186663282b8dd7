export const quickStart = {
  otherLength: '時間を指定',
  minutes: '{{minutes}}分',
  startMinutes: '{{minutes}}分で開始',
  minutesLabel: '分',
  lengthError: '{{min}}〜{{max}}分で入力してください。',
  targetKinds: {
    label: 'タイマーの種類',
    length: '長さ',
    finishTime: '終了時刻',
  },
  finishTime: {
    label: '終了する時刻',
    summary: '今から約{{minutes}}分です。会場の時計は止まらないため、一時停止はできません。',
    passed: 'その時刻は過ぎています。もっと後の時刻を選んでください。',
    tooFar: '{{limit}}分より先の時刻です。もっと早い時刻を選んでください。',
  },
};
