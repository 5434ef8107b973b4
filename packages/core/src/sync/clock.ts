/** What to add to the device's clock to get the server's, which was read about mid-request. */
export function clockOffset(serverNow: string, sentAt: number, receivedAt: number): number {
  return Math.round(Date.parse(serverNow) - (sentAt + receivedAt) / 2);
}
