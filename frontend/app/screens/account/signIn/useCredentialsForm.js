import { EMAIL } from '@catering/domain/records/credentials.js';
import { name } from '@catering/domain/records/fields.js';
import { readServerOrigin } from '@catering/domain/values/serverOrigin.js';
import { useDispatch, useSelector } from 'react-redux';
import useTypedForm from '../../../forms/useTypedForm.js';
import { defaultServer } from '../../../services/serverAddress';

function check({ server }) {
    const code = server ? readServerOrigin(server).error : !defaultServer() && 'required';
    return code ? { server: { code } } : {};
}

// Null stands for the build's own server, wherever a later build puts it.
function originOf(typed) {
    const { origin = null } = readServerOrigin(typed ?? '');
    return origin === defaultServer() ? null : origin;
}

/** A form of the email, the server and `fields`, whose values go to `command`. */
export default function useCredentialsForm(fields, command) {
    const dispatch = useDispatch();
    const server = useSelector((state) => state.phone.server);
    return useTypedForm({
        fields: { email: EMAIL, server: name(), ...fields },
        record: { server },
        check,
        onSave: (values) => dispatch(command({ ...values, server: originOf(values.server) })),
    });
}
