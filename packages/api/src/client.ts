import { getErrorCode } from './apiError.ts';
import type { Endpoint } from './endpoint.ts';
import { CREATE_INSTALLATION } from './installations.ts';
import { sendHttpRequest, type RequestOptions, type TransportOptions } from './transport.ts';

export interface InstallationTokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
}

export interface ApiClientOptions extends TransportOptions {
  installationTokenStorage: InstallationTokenStorage;
}

export interface ApiClient {
  /** Rejects with an ApiError. The client obtains and renews the installation token itself. */
  sendRequest: <Input extends object, Output>(
    endpoint: Endpoint<Input, Output>,
    input: NoInfer<Input>,
    requestOptions?: RequestOptions,
  ) => Promise<Output>;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { readToken, writeToken } = options.installationTokenStorage;

  async function registerInstallation(): Promise<string> {
    const output = await sendHttpRequest(options, CREATE_INSTALLATION, {});
    await writeToken(output.installationToken);
    return output.installationToken;
  }

  return {
    async sendRequest(endpoint, input, requestOptions) {
      if (endpoint.tokenKind !== 'installation') {
        return sendHttpRequest(options, endpoint, input, requestOptions);
      }
      const bearerToken = (await readToken()) ?? (await registerInstallation());
      try {
        return await sendHttpRequest(options, endpoint, input, { ...requestOptions, bearerToken });
      } catch (error) {
        if (getErrorCode(error) !== 'unauthorized') throw error;
        return sendHttpRequest(options, endpoint, input, {
          ...requestOptions,
          bearerToken: await registerInstallation(),
        });
      }
    },
  };
}
