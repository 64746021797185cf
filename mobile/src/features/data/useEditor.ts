import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useDiscardPrompt } from '../../components/layout/useDiscardPrompt';
import type { Change } from '../../domain/records/changes';
import { useServices } from '../../services/ServicesContext';
import { useCommitChanges } from './useCommitChanges';
import { useEditorForm } from './useEditorForm';

type EditorOptions<Values extends FieldValues> = {
  defaultValues: Values;
  /** Runs once the form is valid. Returning `null` cancels the save. */
  buildChanges: (values: Values) => Change[] | null | Promise<Change[] | null>;
  /** Replaces going back after a save. */
  onSaved?: (values: Values) => void;
};

export type Editor<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  values: Values;
  setValues: (values: Partial<Values>) => void;
  hasSaveError: boolean;
  save: () => Promise<void>;
  /** Saves, stays open, and starts the form again with the values that `getNextValues` returns. */
  saveAndReset: (getNextValues: (savedValues: Values) => Values) => Promise<void>;
  /** Commits a delete or similar action, offers Undo and closes the editor. */
  commitAndClose: (changes: Change[], undoMessage: string) => Promise<void>;
};

/**
 * The behavior that every editor shares: validation, one save for a double tap, the draft kept after
 * a rejected write, and a prompt before edits are discarded.
 */
export function useEditor<Values extends FieldValues>({
  defaultValues,
  buildChanges,
  onSaved,
}: EditorOptions<Values>): Editor<Values> {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const commitChanges = useCommitChanges();
  const { form, values } = useEditorForm(defaultValues);
  const allowRemoval = useDiscardPrompt(form.formState.isDirty);
  const [hasSaveError, setHasSaveError] = useState(false);
  // Stays set once the editor is closing, because it can be tapped during the transition.
  const isLocked = useRef(false);

  async function commitWithLock(
    getChanges: () => Promise<Change[] | null>,
    undoMessage?: string,
  ): Promise<boolean> {
    if (isLocked.current) return false;
    isLocked.current = true;
    setHasSaveError(false);
    const changes = await getChanges();
    const isStored =
      changes !== null &&
      (await commitChanges(changes, { undoMessage, onError: () => setHasSaveError(true) }));
    if (isStored) haptics.playEffect('success');
    isLocked.current = isStored;
    return isStored;
  }

  async function buildValidatedChanges(): Promise<Change[] | null> {
    let changes: Change[] | null = null;
    await form.handleSubmit(async (validValues) => {
      changes = await buildChanges(validValues);
    })();
    return changes;
  }

  return {
    form,
    values,
    setValues: (changedValues) => {
      for (const [name, value] of Object.entries(changedValues)) {
        form.setValue(name as Path<Values>, value, { shouldDirty: true });
      }
    },
    hasSaveError,
    save: async () => {
      if (!(await commitWithLock(buildValidatedChanges))) return;
      allowRemoval();
      if (onSaved) onSaved(form.getValues());
      else navigation.goBack();
    },
    saveAndReset: async (getNextValues) => {
      if (!(await commitWithLock(buildValidatedChanges))) return;
      form.reset(getNextValues(form.getValues()));
      isLocked.current = false;
    },
    commitAndClose: async (changes, undoMessage) => {
      if (!(await commitWithLock(async () => changes, undoMessage))) return;
      allowRemoval();
      navigation.goBack();
    },
  };
}
