import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useSubjects } from './SubjectsProvider';

/** Returns the function that opens the subject editor. `onCreated` runs if a subject is saved there. */
export function useCreateSubject(onCreated: (subjectId: string) => void): () => void {
  const navigation = useNavigation();
  const { generateId } = useServices();
  const subjects = useSubjects();
  const pendingSubjectId = useRef<string | null>(null);

  useEffect(() => {
    const createdSubject = subjects.find(({ id }) => id === pendingSubjectId.current);
    if (!createdSubject) return;
    pendingSubjectId.current = null;
    onCreated(createdSubject.id);
  }, [subjects, onCreated]);

  return () => {
    pendingSubjectId.current = generateId();
    navigation.navigate('SubjectEditor', { subjectId: pendingSubjectId.current });
  };
}
