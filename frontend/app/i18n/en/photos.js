export default {
    'errors.not_a_photo': 'This photo could not be opened. Take or choose another.',
    'errors.photo_too_large': 'This photo is too large. Take or choose another.',
    'errors.photo_space_full': 'Your account has no room for more photos. Ask whoever runs your server for more space.',
    'photos.camera': 'Take a photo',
    'photos.gallery': 'Choose from gallery',
    'photos.dish': 'Photo',
    'photos.receipt': 'Receipt photo',
    'photos.remove': 'Remove the photo',
    'photos.notAdded': 'The photo was not added',
    'photos.notShown': 'The photo cannot be shown now',
    'photos.openSettings': 'Open phone settings',
    'errors.camera_denied':
        "The app needs the camera only to photograph a menu, a dish or a receipt. Allow it in the phone's settings, choose from the gallery, or type the details instead.",
};
