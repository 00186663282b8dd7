<!-- Model-written translation. -->
<resources>
    <string name="talks">トーク</string>
    <string name="no_talks">トークはまだありません</string>
    <string name="help_select_watch">スマートフォンでSpeaker Timerを開き、設定でこのウォッチを選んでください。</string>
    <string name="help_create_talk">スマートフォンのSpeaker Timerでトークを作成すると、ここに表示されます。</string>
    <string name="untitled_talk">クイックスタート</string>

    <string name="start">スタート</string>
    <string name="next">次へ</string>
    <string name="next_description">次のセクション</string>
    <string name="finish">完了</string>
    <string name="pause">一時停止</string>
    <string name="resume">再開</string>
    <string name="end">終了</string>
    <string name="undo">元に戻す</string>
    <string name="add_minute">+1分</string>
    <string name="add_minute_description">1分延長</string>
    <string name="skip">スキップ</string>
    <string name="skip_description">セクションをスキップ</string>
    <string name="done">完了</string>

    <string name="in_time">時間内</string>
    <string name="heads_up">注意</string>
    <string name="wrap_up">まとめへ</string>
    <string name="finish_now">まもなく終了</string>
    <string name="over_time">時間超過</string>
    <string name="paused">一時停止中</string>
    <string name="on_time">時間どおり</string>
    <string name="time_left">残り%1$s</string>
    <string name="time_over">%1$s 超過</string>
    <string name="time_to_spare">%1$s 余裕</string>
    <string name="next_speaker">次：%1$s</string>
    <string name="slide">スライド%1$d</string>
    <string name="slide_range">スライド%1$d〜%2$d</string>
    <string name="no_cue">このセクションにメモはありません。</string>

    <string name="update_phone">スマートフォンのSpeaker Timerを更新してください。</string>
    <string name="update_watch">このウォッチのSpeaker Timerを更新してください。</string>
    <string name="storage_error">このウォッチに保存できません。空き容量を増やしてください。</string>
    <string name="run_channel">実行中のタイマー</string>
</resources>
