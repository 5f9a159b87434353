import { makeAutoObservable } from 'mobx';
import type { SectionId } from './sections/sectionFields';

/** How the Editor shows its document. None of it is stored or undone. */
export class EditorViewStore {
  openSection: SectionId | null = 'text';
  showsDimensions = false;
  showsOneNozzle = false;
  /** Whether the user has pulled the settings panel up over the viewport. */
  isPanelExpanded = false;

  constructor() {
    makeAutoObservable(this);
  }

  setOpenSection(sectionId: SectionId | null): void {
    this.openSection = sectionId;
  }

  setShowsDimensions(showsDimensions: boolean): void {
    this.showsDimensions = showsDimensions;
  }

  setShowsOneNozzle(showsOneNozzle: boolean): void {
    this.showsOneNozzle = showsOneNozzle;
  }

  setPanelExpanded(isPanelExpanded: boolean): void {
    this.isPanelExpanded = isPanelExpanded;
  }
}
