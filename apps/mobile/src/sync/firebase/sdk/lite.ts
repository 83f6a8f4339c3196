import 'firebase/firestore/lite';
