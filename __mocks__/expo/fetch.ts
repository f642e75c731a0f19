// The event stream fails to connect unless a test installs testing/mockEventStream.
export const fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
