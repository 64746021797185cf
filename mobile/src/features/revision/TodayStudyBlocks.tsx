export function TodayStudyBlocks(): null {
  return null;
}
