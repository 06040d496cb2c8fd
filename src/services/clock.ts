/** Tells the time. The entry point hands one in, so nothing else asks the device. */
export type Clock = () => Date;
