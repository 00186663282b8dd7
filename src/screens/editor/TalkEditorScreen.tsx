export function TalkEditorScreen(): null {
  return null;
}
