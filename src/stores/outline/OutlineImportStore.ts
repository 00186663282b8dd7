import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';
import { MAX_OUTLINE_BYTES } from '../../domain/outline/Outline';
import { parseOutline, type OutlineParseResult } from '../../domain/outline/parseOutline';
import { decodeUtf8 } from '../../domain/text/decodeUtf8';
import type { Services } from '../../services/Services';
import { OutlinePreviewStore } from './OutlinePreviewStore';

type ImportResult = OutlineParseResult | { ok: false; reason: 'empty' | 'notText' | 'unreadable' };
type ImportFailure = Extract<ImportResult, { ok: false }>['reason'];

/** Turns pasted text or a picked file into a preview. It lives as long as the import screen. */
export class OutlineImportStore {
  pastedText = '';
  isReadingFile = false;
  failure: ImportFailure | null = null;
  preview: OutlinePreviewStore | null = null;

  constructor(
    private readonly services: Pick<Services, 'files' | 'logError'>,
    private readonly maxSectionCount: number,
  ) {
    makeObservable<this, 'applyResult'>(this, {
      pastedText: observable,
      isReadingFile: observable,
      failure: observable,
      preview: observableRef,
      setPastedText: action,
      previewPickedFile: action,
      closePreview: action,
      applyResult: action,
    });
  }

  get hasPastedText(): boolean {
    return this.pastedText.trim() !== '';
  }

  setPastedText(pastedText: string): void {
    this.pastedText = pastedText;
    this.failure = null;
  }

  previewPastedText(): void {
    this.applyResult(
      this.hasPastedText ? parseOutline(this.pastedText) : { ok: false, reason: 'empty' },
    );
  }

  /** Leaves `pastedText` unchanged. */
  async previewPickedFile(): Promise<void> {
    if (this.isReadingFile) return;
    this.isReadingFile = true;
    this.failure = null;
    const result = await this.pickOutline();
    runInAction(() => {
      this.isReadingFile = false;
      if (result) this.applyResult(result);
    });
  }

  closePreview(): void {
    this.preview = null;
  }

  /** Resolves to `null` when the user cancels the picker. */
  private async pickOutline(): Promise<ImportResult | null> {
    try {
      const file = await this.services.files.pickFile();
      if (!file) return null;
      if (file.sizeBytes > MAX_OUTLINE_BYTES) return { ok: false, reason: 'tooLarge' };
      const text = decodeUtf8(await file.readBytes());
      // NUL is valid UTF-8, but occurs only in binary and UTF-16 files.
      if (text === null || text.includes('\0')) return { ok: false, reason: 'notText' };
      return parseOutline(text);
    } catch (error) {
      this.services.logError('Read outline file', error);
      return { ok: false, reason: 'unreadable' };
    }
  }

  private applyResult(result: ImportResult): void {
    this.failure = result.ok ? null : result.reason;
    this.preview = result.ok ? new OutlinePreviewStore(result, this.maxSectionCount) : null;
  }
}
