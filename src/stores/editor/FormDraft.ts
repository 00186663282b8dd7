import { action, computed, computedStruct, makeObservable, observableRef } from 'mobx';
import type { FormResult, FormTexts } from '../../domain/talk/FormResult';

type FormBinding<Values> = {
  getValues: () => Values;
  saveValues: (values: Values) => void;
  formatValues: (values: Values) => FormTexts<Values>;
  validateTexts: (initialValues: Values, texts: FormTexts<Values>) => FormResult<Values>;
};

/**
 * The typed text of a form that saves on every keystroke. Text is validated against the values
 * from before the first keystroke, so the result of "10" does not depend on its prefix "1".
 */
export class FormDraft<Values extends object> {
  private typedTexts: FormTexts<Values> = {};
  private initialValues: Values | null = null;

  constructor(private readonly binding: FormBinding<Values>) {
    makeObservable<this, 'typedTexts' | 'initialValues'>(this, {
      typedTexts: observableRef,
      initialValues: observableRef,
      texts: computedStruct,
      errors: computedStruct,
      hasErrors: computed,
      setText: action,
      commitTexts: action,
      discardTexts: action,
    });
  }

  get texts(): FormTexts<Values> {
    return { ...this.binding.formatValues(this.binding.getValues()), ...this.typedTexts };
  }

  get errors(): FormResult<Values>['errors'] {
    return this.validateTexts().errors;
  }

  get hasErrors(): boolean {
    return Object.keys(this.errors).length > 0;
  }

  setText(field: keyof Values, text: string): void {
    this.initialValues ??= this.binding.getValues();
    this.typedTexts = { ...this.typedTexts, [field]: text };
    this.binding.saveValues(this.validateTexts().values);
  }

  /** Ends an edit. Valid fields show their stored value again; invalid ones keep their text. */
  commitTexts(): void {
    const { values, errors } = this.validateTexts();
    this.binding.saveValues(values);
    const invalidEntries = Object.entries(this.typedTexts).filter(([field]) => field in errors);
    this.typedTexts = Object.fromEntries(invalidEntries) as FormTexts<Values>;
    this.initialValues = null;
  }

  discardTexts(): void {
    this.typedTexts = {};
    this.initialValues = null;
  }

  private validateTexts(): FormResult<Values> {
    const initialValues = this.initialValues ?? this.binding.getValues();
    return this.binding.validateTexts(initialValues, this.typedTexts);
  }
}
