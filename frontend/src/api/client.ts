import axios, { type AxiosInstance } from 'axios';

export function createApiClient(baseUrl: string): AxiosInstance {
  // React Native sends and stores cookies by default, and a cookie could identify the phone.
  return axios.create({ baseURL: baseUrl, withCredentials: false });
}
