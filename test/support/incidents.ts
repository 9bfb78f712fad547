export async function listIncidentMessages(db) {
  const incidents = await db.selectFrom('incidents').select('message').orderBy('key').execute();
  return incidents.map(({ message }) => message);
}
