export default {
    'errors.not_a_photo': 'This photo could not be opened. Take or choose another.',
    'errors.photo_too_large': 'This photo is too large. Take or choose another.',
    'errors.photo_space_full': 'Your account has no room for more photos. Ask whoever runs your server for more space.',
};
