import { useFeedback } from '../components/feedback.js';

/**
 * For a command that is refused with `code` until its input has `flag`. `asking(command)(input)` is a thunk that puts
 * `questionOf(refusal)` to the owner and goes on if they agree. If not, it rejects with the refusal, marked `declined`.
 */
export default function useAskingFirst({ code, flag, questionOf }) {
    const { ask } = useFeedback();
    return (command) => (input) => (dispatch) =>
        dispatch(command(input)).catch(async (refusal) => {
            if (refusal.code !== code) throw refusal;
            if (!(await ask(questionOf(refusal)))) throw Object.assign(refusal, { declined: true });
            return dispatch(command({ ...input, [flag]: true }));
        });
}
