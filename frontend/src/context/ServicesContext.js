import { createContext } from 'react';

/** Holds the result of createServices(), which the entry file builds outside React. */
export const ServicesContext = createContext(null);
