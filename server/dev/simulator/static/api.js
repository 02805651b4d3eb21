/**
 * Rejects with an error whose message users may read. For an error response, its `cause` is the status.
 * @param {'GET' | 'POST' | 'PUT'} method
 * @param {string} path
 * @param {object} [body] Sent as multipart when it is FormData, otherwise as JSON.
 * @returns {Promise<any>}
 */
export async function callApi(method, path, body) {
  const options =
    body instanceof FormData
      ? { body }
      : { body: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } };
  const response = await fetch(path, { method, ...options }).catch((cause) => {
    throw new Error('No connection to the server.', { cause });
  });
  const text = await response.text();
  const result = text ? JSON.parse(text) : undefined;
  if (!response.ok) throw new Error(result.errors[0].detail, { cause: response.status });
  return result;
}
