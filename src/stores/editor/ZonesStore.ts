import { action, makeObservable, observableShallow } from 'mobx';
import { getElement } from '../../domain/getElement';
import { DEFAULT_ZONES } from '../../domain/talk/defaultZones';
import { getThresholdSec } from '../../domain/talk/getThresholdSec';
import { suggestWarning } from '../../domain/talk/suggestWarning';
import { MAX_ZONE_COUNT, type Zone } from '../../domain/talk/Talk';
import type { EditedTalk } from './EditedTalk';
import { WarningEditor } from './WarningEditor';

/** The state of the Zones screen. */
export class ZonesStore {
  warningEditors: WarningEditor[];

  constructor(
    private readonly editedTalk: EditedTalk,
    private readonly createId: () => string,
  ) {
    const { zones, targetSec } = editedTalk.talk;
    // Sorted once, so that a card does not move while its threshold is typed.
    this.warningEditors = zones
      .slice(1)
      .sort(
        (first, second) => getThresholdSec(second, targetSec) - getThresholdSec(first, targetSec),
      )
      .map((zone) => this.createEditor(zone));
    makeObservable(this, {
      warningEditors: observableShallow,
      addWarning: action,
      removeWarning: action,
      resetZones: action,
    });
  }

  get baseZone(): Zone {
    return getElement(this.editedTalk.talk.zones, 0);
  }

  get canAddWarning(): boolean {
    return this.editedTalk.talk.zones.length < MAX_ZONE_COUNT;
  }

  get hasErrors(): boolean {
    return this.warningEditors.some(({ draft }) => draft.hasErrors);
  }

  private get warnings(): Zone[] {
    return this.warningEditors.map(({ zone }) => zone);
  }

  setBaseColour(colour: string): void {
    this.saveZones({ ...this.baseZone, colour });
  }

  addWarning(): void {
    if (!this.canAddWarning) return;
    const warning = suggestWarning(this.warnings, this.editedTalk.talk.targetSec);
    this.warningEditors.push(this.createEditor(warning));
    this.saveZones();
  }

  removeWarning(key: string): void {
    this.warningEditors = this.warningEditors.filter((editor) => editor.key !== key);
    this.saveZones();
  }

  resetZones(): void {
    this.warningEditors = DEFAULT_ZONES.slice(1).map((zone) => this.createEditor(zone));
    this.saveZones(getElement(DEFAULT_ZONES, 0));
  }

  private createEditor(warning: Zone): WarningEditor {
    return new WarningEditor(this.createId(), warning, () => this.saveZones());
  }

  private saveZones(baseZone = this.baseZone): void {
    this.editedTalk.updateTalk({ zones: [baseZone, ...this.warnings] });
  }
}
