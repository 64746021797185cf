export function UngradedExamPrompt(): null {
  return null;
}
