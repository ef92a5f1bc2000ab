import PillButton from '../PillButton.js';
import Sheet from '../Sheet.js';
import OpenerField from './OpenerField.js';
import OptionList from './OptionList.js';

/** Picks one of many from a searchable sheet. */
export default function PickField({
    label,
    options, // as OptionList takes them
    value,
    onChange,
    optional = false,
    add = null, // { title, onPress }, to make a new option without losing the form
    error = null,
    hint = null,
}) {
    const closing = (close, act) => (chosen) => {
        close();
        act(chosen);
    };

    return (
        <OpenerField
            label={label}
            icon="chevron-down"
            text={options.find((option) => option.value === value)?.title}
            onClear={optional ? () => onChange(null) : null}
            error={error}
            hint={hint}
            renderChooser={(close) => (
                <Sheet
                    title={label}
                    onClose={close}
                    footer={
                        add && (
                            <PillButton
                                variant="outlined"
                                icon="plus"
                                title={add.title}
                                onPress={closing(close, add.onPress)}
                            />
                        )
                    }
                >
                    <OptionList
                        options={options}
                        isChosen={(option) => option === value}
                        onPress={closing(close, onChange)}
                    />
                </Sheet>
            )}
        />
    );
}
