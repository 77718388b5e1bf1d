import type { ReactNode } from 'react';
import type { Allowance, Occupancy } from '../../utils/claims/stay';
import { RowGroup } from '../ui/Card';
import type { SheetForm } from '../ui/form/useSheetForm';
import { SwitchRow } from '../ui/SwitchRow';
import { OccupantStepper } from './OccupantStepper';

type OccupancyFieldsProps = {
  allowance: Allowance;
  getControlProps: SheetForm<Occupancy>['getControlProps'];
};

export function OccupancyFields({ allowance, getControlProps }: OccupancyFieldsProps): ReactNode {
  return (
    <RowGroup>
      <OccupantStepper
        title="Age 12 or over"
        subtitle="The sponsor counts too"
        minCount={1}
        {...getControlProps('age12OrOverCount')}
      />
      <OccupantStepper title="Under 12" minCount={0} {...getControlProps('under12Count')} />
      {allowance === 'tla' && (
        <SwitchRow
          title="Full kitchen"
          subtitle="Only if it has a stove, counter, fridge, sink, table, chairs, cookware and dishes. It lowers the meals rate."
          {...getControlProps('hasKitchen')}
        />
      )}
    </RowGroup>
  );
}
