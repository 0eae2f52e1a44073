import type { MessageKey } from '@/lib/i18n/keys';

interface RefusalDetails {
  /** The form field that the message belongs beside. */
  field?: string;
  /** An amount in minor units, which the message shows as money in place of {{amount}}. */
  amount?: number;
  /** Instants, which the message shows on the property's clock. */
  moments?: Record<string, string>;
  values?: Record<string, string | number>;
}

/** The rules said no. Nothing was changed, and the key names the message that says why. */
export class Refusal extends Error {
  constructor(
    readonly key: MessageKey,
    readonly details: RefusalDetails = {},
  ) {
    super(key);
    this.name = 'Refusal';
  }
}

/** Unlikely, but possible. The same action goes through once the user has said that it is right. */
export class Question extends Refusal {
  override readonly name = 'Question';
}
