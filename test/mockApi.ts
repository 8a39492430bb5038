import { ApiError } from '@/api/errors';

type Operation<Data> = (...parameters: never[]) => Promise<{ data: Data }>;

/** Makes a function of the generated SDK resolve with data. */
export function mockResponse<Data>(operation: Operation<Data>, data: NoInfer<Data>) {
  jest.mocked(operation).mockResolvedValue({ data });
}

/** Makes the next call of a function of the generated SDK fail with an API error code. */
export function mockFailureOnce(operation: Operation<unknown>, code: string) {
  jest.mocked(operation).mockRejectedValueOnce(new ApiError(code, `Mocked failure: code=${code}`));
}
