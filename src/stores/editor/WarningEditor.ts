import { action, makeObservable, observableRef } from 'mobx';
import type { Zone } from '../../domain/talk/Talk';
import { validateFields } from '../../domain/talk/validateFields';
import {
  convertThreshold,
  formatThreshold,
  getThreshold,
  setThreshold,
  validateThreshold,
  type ThresholdUnit,
} from '../../domain/talk/zoneThreshold';
import { FormDraft } from './FormDraft';

/** The state of one warning's card. Zones have no id, so the card holds its `zone` itself. */
export class WarningEditor {
  readonly draft: FormDraft<{ amount: number }>;
  zone: Zone;

  constructor(
    readonly key: string,
    initialZone: Zone,
    private readonly onChange: () => void,
  ) {
    this.zone = initialZone;
    this.draft = new FormDraft({
      getValues: () => ({ amount: getThreshold(this.zone).amount }),
      saveValues: ({ amount }) =>
        this.setZone(setThreshold(this.zone, { unit: this.unit, amount })),
      formatValues: ({ amount }) => ({ amount: formatThreshold({ unit: this.unit, amount }) }),
      validateTexts: (initialValues, texts) =>
        validateFields(initialValues, texts, {
          amount: (text) => validateThreshold(text, this.unit),
        }),
    });
    makeObservable(this, { zone: observableRef, setZone: action, setUnit: action });
  }

  get unit(): ThresholdUnit {
    return getThreshold(this.zone).unit;
  }

  setZone(zone: Zone): void {
    this.zone = zone;
    this.onChange();
  }

  setUnit(unit: ThresholdUnit, targetSec: number): void {
    if (unit === this.unit) return;
    this.draft.discardTexts();
    this.setZone(convertThreshold(this.zone, unit, targetSec));
  }
}
