import { ApiError } from '../../../api/errors';
import { request } from '../../../api/request';

/** Answers the app's alert and notification calls. The test file must mock `api/request`. */
export function installServer() {
  const server = {
    alerts: new Map(),
    notifications: [],
    isReachable: true,
    activeLimit: Infinity,
    /** Runs once, after the next save is stored and before it is answered. */
    beforeReply: null,
  };

  async function put(id, body) {
    if (server.alerts.get(id)?.editId === body.editId) return;
    const others = [...server.alerts.values()].filter((a) => a.id !== id && a.state === 'active');
    if (body.state === 'active' && others.length >= server.activeLimit) {
      throw new ApiError('refused', { status: 402 });
    }
    server.alerts.set(id, { ...body, id, lastTriggeredAt: null });
    const { beforeReply } = server;
    server.beforeReply = null;
    await beforeReply?.();
  }

  request.mockImplementation(async (path, { method, body, schema }) => {
    if (!server.isReachable) throw new ApiError('offline');
    const id = path.split('/')[2];
    if (method === 'PUT') return put(id, body);
    if (method === 'DELETE') return void server.alerts.delete(id);
    return schema.parse({ ...server, alerts: [...server.alerts.values()] });
  });
  return server;
}
