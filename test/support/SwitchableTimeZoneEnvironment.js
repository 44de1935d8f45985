const TimeZoneEnvironment = require('./TimeZoneEnvironment');

/** Gives tests a global `setTimeZone`, to simulate travel. */
module.exports = class SwitchableTimeZoneEnvironment extends TimeZoneEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
