from linnet.errors import ApiError


class FileTooLargeError(ApiError):
    status_code = 413
    code = "file_too_large"


class EmptyFileError(ApiError):
    status_code = 422
    code = "file_empty"


class IncompleteFileError(ApiError):
    status_code = 422
    code = "file_incomplete"


class ChecksumMismatchError(ApiError):
    status_code = 422
    code = "checksum_mismatch"


class FileTypeMismatchError(ApiError):
    status_code = 415
    code = "file_type_mismatch"


class AudioTooLongError(ApiError):
    status_code = 422
    code = "audio_too_long"


class FileNotUploadedError(ApiError):
    status_code = 409
    code = "file_not_uploaded"


class StorageFullError(ApiError):
    status_code = 507
    code = "storage_full"
