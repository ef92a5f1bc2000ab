import { PressBox } from './elements';

export default function Tappable({ role = 'button', className = '', disabled = false, ...pressableProps }) {
    return (
        <PressBox
            role={role}
            disabled={disabled}
            className={`min-h-11 min-w-11 ${disabled ? 'opacity-50' : 'opacity-100'} ${className}`}
            {...pressableProps}
        />
    );
}
