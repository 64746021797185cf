import uniqueId from 'lodash/uniqueId';
import {
  createContext,
  Fragment,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useRequiredContext } from '../useRequiredContext';
import { ConfirmationSheet, type ConfirmationRequest } from './ConfirmationSheet';
import { DatePickerSheet, type DateRequest } from './DatePickerSheet';
import { OptionSheet, type ChoiceRequest } from './OptionSheet';
import { TimePickerSheet, type TimeRequest } from './TimePickerSheet';
import type { LocalDate } from '../../domain/time/localDate';
import type { LocalTime } from '../../domain/time/localTime';

/** Each opens a sheet and resolves with the answer: `false` or `undefined` if it is dismissed. */
type Prompts = {
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  requestChoice: <const Value>(request: ChoiceRequest<Value>) => Promise<Value | undefined>;
  requestDate: (request: DateRequest) => Promise<LocalDate | undefined>;
  requestTime: (request: TimeRequest) => Promise<LocalTime | undefined>;
};

const PromptContext = createContext<Prompts | null>(null);

function createPrompts(setSheet: (sheet: ReactElement | null) => void): Prompts {
  function openSheet<Answer>(
    renderSheet: (onAnswer: (answer: Answer) => void) => ReactElement,
  ): Promise<Answer> {
    return new Promise((resolve) => {
      const sheet = renderSheet((answer) => {
        setSheet(null);
        resolve(answer);
      });
      // The key stops a sheet from inheriting the state of one that closed in the same render.
      setSheet(<Fragment key={uniqueId()}>{sheet}</Fragment>);
    });
  }

  return {
    requestConfirmation: (request) =>
      openSheet((onAnswer) => <ConfirmationSheet {...request} onAnswer={onAnswer} />),
    requestChoice: (request) =>
      openSheet((onAnswer) => (
        <OptionSheet {...request} onSelect={onAnswer} onClose={() => onAnswer(undefined)} />
      )),
    requestDate: (request) =>
      openSheet((onAnswer) => (
        <DatePickerSheet {...request} onSelect={onAnswer} onClose={() => onAnswer(undefined)} />
      )),
    requestTime: (request) =>
      openSheet((onAnswer) => (
        <TimePickerSheet {...request} onSelect={onAnswer} onClose={() => onAnswer(undefined)} />
      )),
  };
}

export function PromptProvider({ children }: { children: ReactNode }): ReactElement {
  const [sheet, setSheet] = useState<ReactElement | null>(null);
  const prompts = useMemo(() => createPrompts(setSheet), []);
  return (
    <PromptContext value={prompts}>
      {children}
      {sheet}
    </PromptContext>
  );
}

export function usePrompts(): Prompts {
  return useRequiredContext(PromptContext, 'PromptProvider');
}
