/** Does some work as Hermes would after a journey: a date is written in the new zone, while its getters keep the old. */
export async function inTimeZone(timeZone, work) {
  const write = jest.spyOn(Date.prototype, 'toLocaleString').mockImplementation(function (locale, options) {
    return new Intl.DateTimeFormat(locale, { timeZone, ...options }).format(this);
  });
  try {
    return await work();
  } finally {
    write.mockRestore();
  }
}
