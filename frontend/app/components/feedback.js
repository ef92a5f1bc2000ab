import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/**
 * `toast(text)` says that something went well.
 * `ask({ title, text, confirmTitle, variant? })` resolves true when the owner agrees; without `confirmTitle` it only tells.
 */
export const useFeedback = () => useContext(FeedbackContext);
