export const ar = {
  place: {
    outdoors: 'خارج المباني',
    building: 'مبنى',
    directions: 'الاتجاهات',
    setStart: 'ابدأ من هنا',
    addFavourite: 'أضف إلى المفضلة',
    removeFavourite: 'أزل من المفضلة',
    share: 'شارك هذا المكان',
  },
  toast: {
    linkCopied: 'نُسخ رابط المكان.',
    shareFailed: 'تعذّرت مشاركة المكان.',
  },
};

export const en = {
  place: {
    outdoors: 'Outdoors',
    building: 'Building',
    directions: 'Directions',
    setStart: 'Set as start',
    addFavourite: 'Add to favourites',
    removeFavourite: 'Remove from favourites',
    share: 'Share this place',
  },
  toast: {
    linkCopied: 'The link to this place is copied.',
    shareFailed: 'This place could not be shared.',
  },
};
