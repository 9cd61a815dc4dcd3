export const AIRCRAFT_OUTLINE_SIZE = 24;

/** SVG path of an airliner from above, nose up, centred in a square of `AIRCRAFT_OUTLINE_SIZE`. */
export const AIRCRAFT_OUTLINE_PATH =
  'M12 1C12.9 1 13.5 2.5 13.5 4.2V8.6L22.6 14.2V16.1L13.5 13.3V18.4L16.3 20.7V22.3L12 21.2' +
  'L7.7 22.3V20.7L10.5 18.4V13.3L1.4 16.1V14.2L10.5 8.6V4.2C10.5 2.5 11.1 1 12 1Z';
