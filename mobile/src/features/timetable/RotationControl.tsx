import type { ReactElement } from 'react';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import type { Rotation } from '../../domain/timetable/classes';
import { useTimetableFormatter } from './useTimetableFormatter';

const ROTATIONS: Rotation[] = ['all', 'A', 'B'];

type RotationControlProps = {
  label: string;
  value: Rotation;
  onChange: (rotation: Rotation) => void;
};

export function RotationControl(props: RotationControlProps): ReactElement {
  const { formatRotation } = useTimetableFormatter();
  return (
    <SegmentedControl
      {...props}
      options={ROTATIONS.map((value) => ({ value, label: formatRotation(value) }))}
    />
  );
}
