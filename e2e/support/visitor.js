/** Finds a host on a kiosk's home screen and sends them a notice. */
export async function sendNotice(kiosk, query, visitorName = 'Vera Visitor') {
  await kiosk.getByTestId('staff-search').fill(query);
  await kiosk.getByTestId('staff-row').first().click();
  await kiosk.getByTestId('visitor-name').fill(visitorName);
  await kiosk.getByTestId('send').click();
}
