const { TestEnvironment } = require('jest-environment-node');

/** Far from UTC, off the hour and with daylight saving: a rule that reads the device's clock goes wrong here. */
const DEVICE_ZONE = 'Pacific/Chatham';

/** Node without Web Crypto, and without the parts of Intl that Hermes lacks or gets wrong on iOS. */
module.exports = class HermesEnvironment extends TestEnvironment {
  machineZone = process.env.TZ;

  async setup() {
    await super.setup();
    // Only the real process.env moves the clock; a test file sees a copy of it.
    process.env.TZ = DEVICE_ZONE;
    delete this.global.crypto;
    const { Intl } = this.global;
    delete Intl.PluralRules;
    delete Intl.supportedValuesOf;
    delete Intl.DisplayNames;
    delete Intl.ListFormat;
    delete Intl.Locale;
    delete Intl.RelativeTimeFormat;
    delete Intl.Segmenter;
    delete Intl.NumberFormat.prototype.formatToParts;
    delete Intl.DateTimeFormat.prototype.formatToParts;
  }

  async teardown() {
    if (this.machineZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.machineZone;
    await super.teardown();
  }
};
