import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/**
 * `toast(text)` says that something went well.
 * `ask({ title, text, confirmTitle, variant? })` resolves true when the owner agrees; without `confirmTitle` it only tells.
 * `choose({ title, text, options: [{ value, title, variant? }] })` resolves to the chosen value, or null for Back.
 */
export const useFeedback = () => useContext(FeedbackContext);
