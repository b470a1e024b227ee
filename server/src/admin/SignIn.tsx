import { Notice } from './parts';

export const SignIn = ({ next, fault }: { next: string; fault?: string }) => (
  <form class="card stack narrow" method="post" action="/admin/sign-in">
    <h1>Sign in</h1>
    {fault && <Notice tone="loss">{fault}</Notice>}
    <input type="hidden" name="next" value={next} />
    <div class="field">
      <label for="token">Admin token</label>
      <input id="token" name="token" type="password" autocomplete="current-password" required />
      <small>The server says where to find it when it starts.</small>
    </div>
    <button>Sign in</button>
  </form>
);
