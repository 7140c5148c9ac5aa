/** The initial time of the tests' clock: Friday 22 January 2027, 07:42 in Berlin. */
export const START_TIME = '2027-01-22T06:42:00Z';
export const TODAY = '2027-01-22';
export const YESTERDAY = '2027-01-21';
