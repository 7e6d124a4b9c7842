import type { PermissionService, PermissionStatus } from '../app/services';

export class FakePermission implements PermissionService {
  permission: PermissionStatus = 'granted';
  /** The user's response to the prompt, which appears while `permission` is undetermined. */
  promptResponse: PermissionStatus = 'granted';

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResponse;
    }
    return this.permission;
  }
}
