export function SubjectClasses(_props: { subjectId: string }): null {
  return null;
}
