import axios from 'axios';

/** The preview's server forwards this path to the dev API. */
export const API_PATH = '/api';

export const devApi = axios.create({ baseURL: `${API_PATH}/dev` });
