export async function refreshStore() {}
